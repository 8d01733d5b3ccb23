{% extends "layouts/signed_in.html" %}
{% block title %}{{ tab }} · {{ company.name }}{% endblock %}
{% block back %}{{ ui.back_link('/admin/', 'Companies') }}{% endblock %}
{% block heading %}{{ company.name }}{% endblock %}
{% block subtitle %}{{ company.currency }} · Fiscal year from {{ month_names[company.fiscal_year_start_month] }}{% endblock %}
{% block tabs %}
<nav class="tabs" aria-label="Company">
  {% for label, path in [('Imports', 'imports'), ('GL groups', 'gl-groups'), ('Audit export', 'audit-export'), ('Settings', 'settings')] %}
  <a href="/admin/companies/{{ company.id }}/{{ path }}"{% if label == tab %} aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endblock %}
