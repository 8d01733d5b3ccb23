{% extends "layouts/signed_in.html" %}
{% block title %}Companies{% endblock %}
{% block subtitle %}Open a company to import its books.{% endblock %}
{% block action %}
{% if rows %}<a class="button primary" href="/admin/companies/new">{{ ui.icon('add') }}Add company</a>{% endif %}
{% endblock %}
{% block content %}
{% set imported_rows = rows | selectattr('latest_month') | list %}
{% if not imported_rows | selectattr('user_count') | list %}
{% set company_id = (imported_rows or rows)[0].Company.id if rows else '' %}
{% set completed_count = 2 if imported_rows else 1 if rows else 0 %}
<section class="card flush">
  <header>
    <h2>Set up Tieout</h2>
    <p class="secondary">Three steps, and your team can start the close.</p>
  </header>
  <ol class="steps">
    {% for title, text, action, href in [
      ('Add a company', 'Its name, currency and fiscal year.', 'Add company', '/admin/companies/new'),
      ('Import a trial balance', 'Upload the file just as your accounting system exports it.', 'Import', '/admin/companies/%s/imports' % company_id),
      ('Add your team', 'Makers prepare, checkers approve and viewers read, all in the app.', 'Add user', '/admin/users/new?company_id=%s' % company_id),
    ] %}
    <li>
      {% if loop.index <= completed_count %}
      <span class="tile success" role="img" aria-label="Done">{{ ui.icon('check') }}</span>
      {% else %}
      <span class="tile" aria-hidden="true">{{ loop.index }}</span>
      {% endif %}
      <div><strong>{{ title }}</strong><p class="secondary">{{ text }}</p></div>
      {% if loop.index0 == completed_count %}<a class="button primary" href="{{ href }}">{{ action }}</a>{% endif %}
    </li>
    {% endfor %}
  </ol>
</section>
{% endif %}
{% if rows %}
<div class="card flush table-scroll">
  <table>
    <thead>
      <tr><th>Company</th><th>Latest period</th><th class="number">GL groups</th><th class="number">Users</th></tr>
    </thead>
    <tbody>
      {% for company, latest_month, group_count, user_count in rows %}
      <tr class="linked-row">
        <td>
          <div class="identity">
            {{ ui.initials(company.name) }}
            <div>
              <a href="/admin/companies/{{ company.id }}/imports">{{ company.name }}</a>
              <p class="secondary">{{ company.currency }} · Fiscal year from {{ month_names[company.fiscal_year_start_month] }}</p>
            </div>
          </div>
        </td>
        <td data-label="Latest period">
          {% if latest_month %}{{ latest_month | month }}{% else %}<span class="chip warning">Nothing imported</span>{% endif %}
        </td>
        <td data-label="GL groups" class="number">{{ group_count }}</td>
        <td data-label="Users" class="number">{{ user_count }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
{% endblock %}
