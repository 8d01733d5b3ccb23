{% extends "layouts/signed_in.html" %}
{% set field_error_codes = ['invalid_name', 'invalid_code'] %}
{% block title %}{{ group.name }}{% endblock %}
{% block back %}{{ ui.back_link('/admin/companies/%s/gl-groups' % company.id, 'GL groups') }}{% endblock %}
{% block subtitle %}{{ company.name }}{% endblock %}
{% block content %}
<form class="card stack compact" method="post" action="/admin/gl-groups/{{ group.id }}">
  {{ ui.csrf_field() }}
  <div class="columns">
    {{ ui.text_field('name', 'Name', group_form.name, error_codes=['invalid_name'], required='') }}
    {{ ui.text_field('code', 'Code', group_form.code, hint='Optional. Sets the order in lists.', error_codes=['invalid_code']) }}
    <div class="field">
      <label for="type">Type</label>
      <select id="type" name="type" aria-describedby="type-help">{{ ui.group_type_options(group_form.type) }}</select>
      <p class="secondary" id="type-help">Sets the sign, and feeds ratios and tax answers.</p>
    </div>
  </div>
  <div><button class="button primary">Save changes</button></div>
</form>
{% if accounts %}
<form class="card flush" method="post" action="/admin/gl-groups/{{ group.id }}/move-accounts">
  {{ ui.csrf_field() }}
  <header>
    <h2>{{ accounts | length | counted('account') }}</h2>
    <p class="secondary">The group’s balance is the sum of its accounts. A move applies to every period.</p>
  </header>
  <div class="table-scroll">
    <table>
      <thead><tr><th>Account</th><th class="number">Balance{% if month %}, {{ month | month }}{% endif %}</th></tr></thead>
      <tbody>
        {% for account, balance in accounts %}
        <tr>
          <td>
            <label class="checkbox">
              <input type="checkbox" name="account_ids" value="{{ account.id }}"{{ ' checked' if account.id in move_form.account_ids }}>
              <span>{{ account.name }} <span class="secondary">{{ account.code }}</span></span>
            </label>
          </td>
          <td data-label="Balance" class="number">{{ balance | money(company.currency) if month else 'Not imported' }}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  <footer class="stack compact">
    <div class="columns">
      <div class="field">
        <label for="destination">Move the selected accounts to</label>
        <select id="destination" name="destination_id">
          <option value="">A new GL group</option>
          {% for other_group in other_groups %}
          {{ ui.option(other_group.id, other_group.code ~ ' ' ~ other_group.name, move_form.destination_id) }}
          {% endfor %}
        </select>
      </div>
      <div class="new-group-name">{{ ui.text_field('new_group_name', 'Name of the new group', move_form.new_group_name) }}</div>
    </div>
    <div><button class="button">Move accounts</button></div>
  </footer>
</form>
{% else %}
{{ ui.empty_state('groups', 'No accounts', 'This group is kept for its reconciliation history. To fill it, open another group and move accounts here.') }}
{% endif %}
{% endblock %}
