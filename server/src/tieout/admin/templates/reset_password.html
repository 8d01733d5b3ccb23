{% extends "layouts/public.html" %}
{% import "components.html" as ui with context %}
{% set field_error_codes = ['invalid_code', 'password_too_short', 'password_too_long'] %}
{% block title %}Choose a new password{% endblock %}
{% block subtitle %}{{ message }}{% endblock %}
{% block content %}
<form class="card stack compact" method="post" action="/admin/reset-password">
  {{ ui.csrf_field() }}
  {{ ui.text_field('email', 'Email', email, inputmode='email', autocomplete='username', required='') }}
  {{ ui.text_field('code', 'Code', code, error_codes=['invalid_code'], inputmode='numeric', autocomplete='one-time-code', required='') }}
  {{ ui.text_field('new_password', 'New password', hint='At least 8 characters.', error_codes=['password_too_short', 'password_too_long'], type='password', autocomplete='new-password', required='') }}
  <button class="button primary">Set password</button>
  <button class="button plain" formaction="/admin/forgot-password" formnovalidate>Send a new code</button>
</form>
{% endblock %}
