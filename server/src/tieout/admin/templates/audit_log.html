{% extends "layouts/signed_in.html" %}
{% set section = 'Audit log' %}
{% block title %}Audit log{% endblock %}
{% block subtitle %}What administrators did, and when. Entries cannot be edited or deleted.{% endblock %}
{% block content %}
{{ ui.search_form('Search the log', search) }}
{% if entries %}
<div class="card flush table-scroll">
  <table>
    <thead><tr><th>Action</th><th>By</th><th>When</th></tr></thead>
    <tbody>
      {% for entry in entries %}
      <tr>
        <td>
          <strong>{{ entry.action }}</strong> · {{ entry.subject }}
          <p class="secondary">{{ entry.details }}</p>
        </td>
        <td data-label="By" class="secondary">{{ entry.actor_email or 'Command line' }}</td>
        <td data-label="When" class="secondary">{{ ui.timestamp(entry.created_at) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
<nav class="row" aria-label="Pages">
  {% if not is_first_page %}<a class="button" href="?{{ {'search': search} | urlencode }}">Newest</a>{% endif %}
  {% if has_older_entries %}<a class="button" href="?{{ {'search': search, 'before': entries[-1].id} | urlencode }}">Older</a>{% endif %}
</nav>
{% else %}
{{ ui.empty_state('search', 'No entry matches', 'Search for a person, a company or an action such as “Imported”.') }}
{% endif %}
{% endblock %}
