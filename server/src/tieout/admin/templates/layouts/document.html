<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Tieout</title>
  <link rel="icon" href="/admin/static/favicon.svg">
  <link rel="stylesheet" href="/admin/static/base.css">
  <link rel="stylesheet" href="/admin/static/controls.css">
  <link rel="stylesheet" href="/admin/static/content.css">
  <script type="module" src="/admin/static/site.js"></script>
  {% block head %}{% endblock %}
</head>
<body>
  {% include "icons.svg" %}
  {% block body %}{% endblock %}
</body>
</html>
