{% extends "layouts/company.html" %}
{% set tab = 'Imports' %}
{% block content %}
<form class="card stack compact" method="post" action="/admin/companies/{{ company.id }}/imports" enctype="multipart/form-data">
  {{ ui.csrf_field() }}
  <div>
    <h2>{{ 'Import a file' if records else 'Import the first trial balance' }}</h2>
    <p class="secondary">Upload the export of Tally, Zoho Books, SAP, QuickBooks, Xero or Sage, unedited. Nothing changes until you confirm the preview.</p>
  </div>
  <fieldset>
    <legend>The file holds</legend>
    <div class="choices">
      {{ ui.choice('radio', 'kind', 'balances', selected_kind == 'balances', 'Trial balance', 'Closing balances. Creates the reconciliations of its periods.') }}
      {{ ui.choice('radio', 'kind', 'entries', selected_kind == 'entries', 'Ledger entries', 'Optional. A journal or day book, for variance drivers and vendor answers.') }}
    </div>
  </fieldset>
  <div class="field">
    <label for="file">File</label>
    <input id="file" name="file" type="file" accept=".csv,.tsv,.txt,.xlsx,.xls" required aria-describedby="file-help"
      data-max-size="{{ max_file_size }}" data-size-message="This file is larger than {{ max_megabytes }} MB. Export a shorter date range.">
    <p class="secondary" id="file-help">CSV, XLSX or XLS, up to {{ max_megabytes }} MB.</p>
  </div>
  <div class="row spread">
    <button class="button primary">{{ ui.icon('upload') }}Upload and preview</button>
    <div>
      {% for kind, label in import_labels.IMPORT_KIND_LABELS.items() %}
      <a class="button plain" href="/admin/import-templates/{{ kind }}">{{ ui.icon('download') }}{{ label }} template</a>
      {% endfor %}
    </div>
  </div>
</form>
{% if pending_uploads %}
<section class="card flush">
  <header><h2>Not imported yet</h2></header>
  <div class="table-scroll">
    <table>
      <thead><tr><th>File</th><th>Status</th><th>Uploaded</th></tr></thead>
      <tbody>
        {% for upload in pending_uploads %}
        <tr class="linked-row">
          <td>
            <a href="/admin/uploads/{{ upload.id }}">{{ upload.file_name }}</a>
            <p class="secondary">{{ import_labels.IMPORT_KIND_LABELS[upload.kind] }}</p>
          </td>
          <td data-label="Status">
            {% if upload.status.is_busy %}<span class="chip info">In progress</span>
            {% elif upload.status == 'ready' %}<span class="chip warning">Waiting for review</span>
            {% else %}<span class="chip error">Failed</span>{% endif %}
          </td>
          <td data-label="Uploaded" class="secondary">{{ ui.timestamp(upload.created_at) }}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
{% endif %}
{% if records %}
<section class="card flush">
  <header><h2>History</h2></header>
  <div class="table-scroll">
    <table>
      <thead><tr><th>File</th><th>Covers</th><th class="number">Total debits</th><th>Imported</th></tr></thead>
      <tbody>
        {% for record in records %}
        <tr>
          <td>
            {{ record.file_name }}
            {% if not record.has_changes %}<span class="chip neutral">No changes</span>{% endif %}
            {% if 'reopen' in record.confirmations %}<span class="chip warning">Reopened work</span>{% endif %}
            {% if 'allow_unbalanced' in record.confirmations %}<span class="chip warning">Unbalanced</span>{% endif %}
            <p class="secondary">
              {{ import_labels.IMPORT_KIND_LABELS[record.kind] }} ·
              {{ record.row_count | counted('account') if record.kind == 'balances' else record.row_count | counted('entry', 'entries') }}
            </p>
          </td>
          <td data-label="Covers">{{ import_labels.format_date_range(record.kind, record.first_date, record.last_date) }}</td>
          <td data-label="Total debits" class="number">{{ record.total_debits | money(company.currency) }}</td>
          <td data-label="Imported" class="secondary">
            <div>{{ ui.timestamp(record.created_at) }}<br>{{ record.actor.display_name if record.actor else 'Command line' }}</div>
          </td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
{% endif %}
{% endblock %}
