{% extends "layouts/signed_in.html" %}
{% block title %}Reopen signed-off work?{% endblock %}
{% block subtitle %}{{ company.name }} · {{ group.name }}{% endblock %}
{% block content %}
{% call ui.message('warning') %}
This changes the ledger balance of {{ changes | length | counted('submitted or approved reconciliation') }}.
That work returns to In progress and needs a new sign-off. The earlier one stays in the history.
{% endcall %}
<div class="card flush">{{ ui.balance_changes_table(changes, company.currency) }}</div>
<form class="row" method="post">
  {% for name, value in submitted_fields if name != 'confirmed_digest' %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <input type="hidden" name="confirmed_digest" value="{{ confirmed_digest }}">
  <button class="button danger">Save and reopen</button>
  <a class="button" href="/admin/gl-groups/{{ group.id }}">Cancel</a>
</form>
{% endblock %}
