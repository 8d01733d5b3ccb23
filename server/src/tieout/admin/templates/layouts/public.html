{% extends "layouts/document.html" %}
{% block body %}
<main class="centered">
  <header>
    <img src="/admin/static/favicon.svg" alt="" width="64" height="64">
    <h1>{% block heading %}{{ self.title() }}{% endblock %}</h1>
    <p class="secondary">{% block subtitle %}{% endblock %}</p>
  </header>
  {% include "layouts/messages.html" %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
