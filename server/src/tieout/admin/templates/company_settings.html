{% extends "layouts/company.html" %}
{% set tab = 'Settings' %}
{% set field_error_codes = ['invalid_name', 'invalid_currency'] %}
{% block content %}
<form class="card stack" method="post" action="/admin/companies/{{ company.id }}/settings">
  {% include "company_fields.html" %}
  <div><button class="button primary">Save changes</button></div>
</form>
{% endblock %}
