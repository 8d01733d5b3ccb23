{% extends "layouts/public.html" %}
{% block title %}{{ 'Page not found' if status_code == 404 else 'That did not work' }}{% endblock %}
{% block subtitle %}{{ message }}{% endblock %}
{% block content %}
<p><a class="button primary" href="/admin/">Go to the start page</a></p>
{% endblock %}
