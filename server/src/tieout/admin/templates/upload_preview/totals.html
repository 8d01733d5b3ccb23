{% set gap = (preview.total_debits - preview.total_credits) | abs %}
<dl class="card figures">
  {% for label, value in [
    ('Period', import_labels.format_import_range(preview)),
    ('Accounts', '{:,}'.format(preview.account_count)) if upload.kind == 'balances' else ('Entries', '{:,}'.format(preview.entry_count)),
    ('GL groups', '{:,}'.format(preview.gl_group_count)) if upload.kind == 'balances' else ('Stored entries replaced', '{:,}'.format(preview.replaced_entry_count)),
    ('Total debits', preview.total_debits | money(company.currency)),
    ('Total credits', preview.total_credits | money(company.currency)),
    ('Difference', gap | money(company.currency)),
  ] %}
  <div><dt class="secondary">{{ label }}</dt><dd>{{ value }}</dd></div>
  {% endfor %}
</dl>
