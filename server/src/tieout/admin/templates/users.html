{% extends "layouts/signed_in.html" %}
{% set section = 'Users' %}
{% block title %}Users{% endblock %}
{% block subtitle %}Nobody can sign up in the app. Every account is created here.{% endblock %}
{% block action %}<a class="button primary" href="/admin/users/new">{{ ui.icon('add') }}Add user</a>{% endblock %}
{% block content %}
{{ ui.search_form('Search by name or email', search) }}
{% if users %}
<div class="card flush table-scroll">
  <table>
    <thead><tr><th>User</th><th>Role</th><th>Companies</th><th>Status</th></tr></thead>
    <tbody>
      {% for user in users %}
      <tr class="linked-row">
        <td>
          <div class="identity">
            {{ ui.initials(user.display_name) }}
            <div>
              <a href="/admin/users/{{ user.id }}">{{ user.display_name }}</a>
              <p class="secondary">{{ user.email }}</p>
            </div>
          </div>
        </td>
        <td data-label="Role">{{ labels.ROLE_LABELS[user.role] }}</td>
        <td data-label="Companies">
          {% if user.role == 'admin' %}Manages all
          {% elif user.companies | length > 2 %}{{ user.companies | length }} companies
          {% elif user.companies %}{{ user.companies | join(', ', 'name') }}
          {% else %}<span class="chip warning">None assigned</span>{% endif %}
        </td>
        <td data-label="Status">
          {% if not user.is_active %}<span class="chip neutral">Deactivated</span>
          {% elif user.password_hash %}<span class="chip success">Active</span>
          {% else %}<span class="chip info">No password yet</span>{% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ ui.empty_state('search', 'No user matches', 'Check the spelling, or search for part of the name.') }}
{% endif %}
{% endblock %}
