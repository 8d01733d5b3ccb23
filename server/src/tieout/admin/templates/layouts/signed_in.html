{% extends "layouts/document.html" %}
{% import "components.html" as ui with context %}
{% block body %}
<header class="top-bar">
  <div>
    <a class="brand" href="/admin/"><img src="/admin/static/favicon.svg" alt="" width="32" height="32">Tieout</a>
    <nav class="tabs" aria-label="Sections">
      {% for label, path, icon_name in [('Companies', '', 'company'), ('Users', 'users', 'users'), ('Audit log', 'audit-log', 'history')] %}
      <a href="/admin/{{ path }}"{% if label == section | default('Companies') %} aria-current="page"{% endif %}>{{ ui.icon(icon_name) }}{{ label }}</a>
      {% endfor %}
    </nav>
    <form method="post" action="/admin/sign-out">
      {{ ui.csrf_field() }}
      <span class="secondary wide-only">{{ administrator_name | truncate(30) }}</span>
      <button class="button plain">{{ ui.icon('sign-out') }}Sign out</button>
    </form>
  </div>
</header>
<main{% if is_narrow is defined %} class="narrow"{% endif %}>
  <header class="row spread">
    <div>
      {% block back %}{% endblock %}
      <h1>{% block heading %}{{ self.title() }}{% endblock %}</h1>
      <p class="secondary">{% block subtitle %}{% endblock %}</p>
    </div>
    {% block action %}{% endblock %}
  </header>
  {% block tabs %}{% endblock %}
  {% include "layouts/messages.html" %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
