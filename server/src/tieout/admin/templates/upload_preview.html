{% extends "layouts/upload.html" %}
{% block action %}
<form method="post" action="/admin/uploads/{{ upload.id }}/discard" data-confirm="Discard this upload and your corrections?">
  {{ ui.csrf_field() }}
  <button class="button">Discard</button>
</form>
{% endblock %}
{% block content %}
{# The form itself settles untyped accounts and confirmations. Any other problem needs a new preview. #}
{% set blocking_problems = preview.problems | rejectattr('confirmation') | rejectattr('code', 'eq', 'untyped_accounts') | list %}
<form class="stack" method="post" action="/admin/uploads/{{ upload.id }}">
  {{ ui.csrf_field() }}
  <input type="hidden" name="revision" value="{{ upload.revision }}">
  {% if upload.error_message %}{% call ui.message('error') %}{{ upload.error_message }}{% endcall %}{% endif %}
  {% if blocking_problems %}
  {% call ui.message('error') %}
  <strong>This file cannot be imported yet</strong>
  {% for problem in blocking_problems %}<p>{{ problem.message }}</p>{% endfor %}
  {% endcall %}
  {% elif not preview.has_changes %}
  {% call ui.message('info') %}The books already hold exactly what this file holds.{% endcall %}
  {% endif %}
  {% if preview.account_count or preview.entry_count %}{% include "upload_preview/totals.html" %}{% endif %}
  {% for warning in preview.warnings %}{% call ui.message('info') %}{{ warning }}{% endcall %}{% endfor %}
  {% include "upload_preview/confirmations.html" %}
  {% if preview.vanished_accounts or options.renames %}{% include "upload_preview/renames.html" %}{% endif %}
  {% if preview.changed_balances %}{% include "upload_preview/changed_balances.html" %}{% endif %}
  {% include "upload_preview/columns.html" %}
  {% if preview.new_accounts %}{% include "upload_preview/new_accounts.html" %}{% endif %}
  <div class="action-bar row spread">
    <p class="secondary wide-only">
      {{ 'Correct the settings above, or discard this upload and fix the file.' if blocking_problems else 'Nothing has changed yet. Your corrections are remembered for next month.' }}
    </p>
    <div class="row">
      {# The first button is the default, so the Enter key never starts an import. #}
      <button class="button{{ ' primary' if blocking_problems }}" name="action" value="preview" formnovalidate>Update preview</button>
      {% if not blocking_problems %}<button class="button primary" name="action" value="import">Confirm import</button>{% endif %}
    </div>
  </div>
</form>
{% endblock %}
