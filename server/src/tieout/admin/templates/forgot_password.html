{% extends "layouts/public.html" %}
{% import "components.html" as ui with context %}
{% block title %}Reset your password{% endblock %}
{% block subtitle %}We will email you a 6-digit code. New administrators set their first password here too.{% endblock %}
{% block content %}
<form class="card stack compact" method="post" action="/admin/forgot-password">
  {{ ui.csrf_field() }}
  {{ ui.text_field('email', 'Email', email, inputmode='email', autocomplete='username', autocapitalize='none', required='') }}
  <button class="button primary">Send code</button>
  <a class="button plain" href="/admin/sign-in">Back to sign in</a>
</form>
{% endblock %}
