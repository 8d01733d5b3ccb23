{% extends "layouts/company.html" %}
{% set tab = 'Audit export' %}
{% block content %}
{% if rows %}
<section class="card flush">
  <header>
    <h2>Workpapers for your auditors</h2>
    <p class="secondary">One ZIP file for each period: a workbook of the reconciliations and their history, with the evidence files.</p>
  </header>
  <div class="table-scroll">
    <table>
      <thead><tr><th>Period</th><th>Sign-off</th><th><span class="visually-hidden">Download</span></th></tr></thead>
      <tbody>
        {% for month, approved_count, total_count in rows %}
        <tr>
          <td><strong>{{ month | month }}</strong></td>
          <td data-label="Sign-off">
            <span class="chip {{ 'success' if approved_count == total_count else 'neutral' }}">{{ approved_count }} of {{ total_count }} approved</span>
          </td>
          <td class="number">
            <a class="button plain" href="/admin/companies/{{ company.id }}/audit-export/{{ month }}" aria-label="Download {{ month | month }}">{{ ui.icon('download') }}Download</a>
          </td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
{% else %}
{% call ui.empty_state('download', 'Nothing to export yet', 'Each imported period can be downloaded here with its reconciliations and evidence.') %}
<a class="button primary" href="/admin/companies/{{ company.id }}/imports">Import a trial balance</a>
{% endcall %}
{% endif %}
{% endblock %}
