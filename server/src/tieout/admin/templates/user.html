{% extends "layouts/signed_in.html" %}
{% set section, is_narrow = 'Users', true %}
{% set field_error_codes = ['invalid_name', 'invalid_email'] %}
{% block title %}{{ user.display_name if user else 'Add user' }}{% endblock %}
{% block back %}{{ ui.back_link('/admin/users', 'Users') }}{% endblock %}
{% block subtitle %}
{{ 'Changes apply at once, also where the user is signed in.' if user else 'They get an email that explains how to set a password.' }}
{% endblock %}
{% block content %}
<form class="card stack" method="post" action="/admin/users/{{ user.id if user else 'new' }}">
  {{ ui.csrf_field() }}
  <div class="columns">
    {{ ui.text_field('display_name', 'Name', form.display_name, error_codes=['invalid_name'], autocomplete='off', required='') }}
    {{ ui.text_field('email', 'Email', form.email, error_codes=['invalid_email'], inputmode='email', autocomplete='off', autocapitalize='none', required='') }}
  </div>
  <fieldset>
    <legend>Role</legend>
    <div class="choices">
      {% for role, label in labels.ROLE_LABELS.items() %}
      {{ ui.choice('radio', 'role', role, role == form.role, label, labels.ROLE_DESCRIPTIONS[role]) }}
      {% endfor %}
    </div>
  </fieldset>
  <fieldset class="company-access">
    <legend>Company access</legend>
    <div class="choices">
      {% for company in companies %}
      {{ ui.choice('checkbox', 'company_ids', company.id, company.id in form.company_ids, company.name, company.currency) }}
      {% else %}
      <p class="secondary">There are no companies yet. You can grant access after adding one.</p>
      {% endfor %}
    </div>
  </fieldset>
  <div class="row">
    <button class="button primary">{{ 'Save changes' if user else 'Add user' }}</button>
    <a class="button" href="/admin/users">Cancel</a>
  </div>
</form>
{% if user and user.is_active and not user.password_hash %}
<form class="card row spread" method="post" action="/admin/users/{{ user.id }}/invite">
  {{ ui.csrf_field() }}
  <div><h2>No password yet</h2><p class="secondary">They set one with “Forgot password”.</p></div>
  <button class="button">Email instructions again</button>
</form>
{% endif %}
{% if user and user.is_active %}
<form class="card row spread" method="post" action="/admin/users/{{ user.id }}/deactivate" data-confirm="Deactivate {{ user.display_name }}? They are signed out at once.">
  {{ ui.csrf_field() }}
  <div><h2>Deactivate</h2><p class="secondary">Ends their access. Their name stays on their work.</p></div>
  <button class="button danger">Deactivate user</button>
</form>
{% elif user %}
<form class="card row spread" method="post" action="/admin/users/{{ user.id }}/reactivate">
  {{ ui.csrf_field() }}
  <div><h2>Deactivated</h2><p class="secondary">This user cannot sign in.</p></div>
  <button class="button">Reactivate user</button>
</form>
{% endif %}
{% endblock %}
