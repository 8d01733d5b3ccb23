{% extends "layouts/public.html" %}
{% import "components.html" as ui with context %}
{% block title %}Sign in{% endblock %}
{% block heading %}Tieout administration{% endblock %}
{% block subtitle %}Manage companies, users and ledger imports.{% endblock %}
{% block content %}
<form class="card stack compact" method="post" action="/admin/sign-in">
  {{ ui.csrf_field() }}
  {{ ui.text_field('email', 'Email', email, inputmode='email', autocomplete='username', autocapitalize='none', required='') }}
  {{ ui.text_field('password', 'Password', type='password', autocomplete='current-password', required='') }}
  <button class="button primary">Sign in</button>
  <a class="button plain" href="/admin/forgot-password">Forgot password</a>
</form>
<p class="secondary">Makers, checkers and viewers sign in to the Tieout app.</p>
{% endblock %}
