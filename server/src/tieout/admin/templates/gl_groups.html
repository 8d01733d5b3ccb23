{% extends "layouts/company.html" %}
{% set tab = 'GL groups' %}
{% block content %}
{% if rows or search %}{{ ui.search_form('Search groups and accounts', search) }}{% endif %}
{% if rows %}
<div class="card flush table-scroll">
  <table>
    <thead>
      <tr>
        <th>GL group</th><th>Type</th><th class="number">Accounts</th>
        <th class="number">Balance{% if month %}, {{ month | month }}{% endif %}</th>
      </tr>
    </thead>
    {% for category, category_label in labels.CATEGORY_LABELS.items() %}
    <tbody>
      {% for group, account_count, balance in rows if group.category == category %}
      {% if loop.first %}<tr><th scope="rowgroup" colspan="4">{{ category_label }}</th></tr>{% endif %}
      <tr class="linked-row">
        <td><a href="/admin/gl-groups/{{ group.id }}">{{ group.name }}</a> <span class="secondary">{{ group.code }}</span></td>
        <td data-label="Type">{{ labels.GROUP_TYPE_LABELS[group.type] }}</td>
        <td data-label="Accounts" class="number">{{ account_count }}</td>
        <td data-label="Balance" class="number">{{ balance | money(company.currency) if month else 'Not imported' }}</td>
      </tr>
      {% endfor %}
    </tbody>
    {% endfor %}
  </table>
</div>
{% elif search %}
{{ ui.empty_state('search', 'No GL group matches', 'Search by the name or code of a group or of one of its accounts.') }}
{% else %}
{% call ui.empty_state('groups', 'No GL groups yet', 'The first trial balance creates them. You can then rename them, change their types and combine accounts.') %}
<a class="button primary" href="/admin/companies/{{ company.id }}/imports">Import a trial balance</a>
{% endcall %}
{% endif %}
{% endblock %}
