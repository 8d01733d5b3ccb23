{% extends "layouts/signed_in.html" %}
{% set is_narrow, is_locked = true, false %}
{% set field_error_codes = ['invalid_name', 'invalid_currency'] %}
{% block title %}Add company{% endblock %}
{% block back %}{{ ui.back_link('/admin/', 'Companies') }}{% endblock %}
{% block content %}
<form class="card stack" method="post" action="/admin/companies/new">
  {% include "company_fields.html" %}
  <div class="row">
    <button class="button primary">Add company</button>
    <a class="button" href="/admin/">Cancel</a>
  </div>
</form>
{% endblock %}
