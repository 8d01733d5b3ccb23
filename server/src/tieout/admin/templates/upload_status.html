{% extends "layouts/upload.html" %}
{% block head %}{% if upload.status.is_busy %}<noscript><meta http-equiv="refresh" content="2"></noscript>{% endif %}{% endblock %}
{% block content %}
{% if upload.status.is_busy %}
<section class="card empty-state">
  <span class="tile">{{ ui.icon('table') }}</span>
  <h2 id="progress-title">{{ 'Importing' if upload.status == 'importing' else 'Preparing the preview' }}</h2>
  <p>You can leave this page. The work continues on the server.</p>
  <progress value="{{ upload.progress or 0 }}" aria-labelledby="progress-title"></progress>
  <p class="secondary" id="progress-text">
    {{ 'Waiting for the worker to start' if upload.progress is none else '%d%%' % (upload.progress * 100) }}
  </p>
</section>
{% elif upload.status == 'failed' %}
{% call ui.empty_state('error', 'Nothing was imported', upload.error_message) %}
<form class="row" method="post" action="/admin/uploads/{{ upload.id }}/discard">
  {{ ui.csrf_field() }}
  <button class="button primary">Choose another file</button>
  <button class="button" formaction="/admin/uploads/{{ upload.id }}/retry">Try again</button>
</form>
{% endcall %}
{% else %}
{% set text = 'Everyone with access to this company now sees these figures in the app.' if preview.has_changes else 'The books already held exactly what this file holds.' %}
{% call ui.empty_state('success', 'Import complete' if preview.has_changes else 'Nothing changed', text) %}
<a class="button primary" href="/admin/companies/{{ company.id }}/gl-groups">View GL groups</a>
<a class="button" href="/admin/users/new?company_id={{ company.id }}">Add a user</a>
<a class="button" href="/admin/companies/{{ company.id }}/imports">Import another file</a>
{% endcall %}
{% include "upload_preview/totals.html" %}
{% for warning in preview.warnings %}{% call ui.message('info') %}{{ warning }}{% endcall %}{% endfor %}
{% endif %}
{% endblock %}
