{% import "components.html" as ui with context %}
{{ ui.csrf_field() }}
{{ ui.text_field('name', 'Company name', form.name, error_codes=['invalid_name'], required='') }}
{% if is_locked %}
<input type="hidden" name="currency" value="{{ company.currency }}">
<input type="hidden" name="fiscal_year_start_month" value="{{ company.fiscal_year_start_month }}">
{% call ui.message('info') %}The currency and fiscal year are fixed, because work has been submitted on these books.{% endcall %}
{% else %}
<div class="columns">
  {{ ui.text_field('currency', 'Currency', form.currency, hint='Three letters, such as INR, USD or EUR.', error_codes=['invalid_currency'], maxlength=3, autocapitalize='characters', required='') }}
  <div class="field">
    <label for="start-month">Fiscal year starts in</label>
    <select id="start-month" name="fiscal_year_start_month">
      {% for number in range(1, 13) %}{{ ui.option(number, month_names[number], form.fiscal_year_start_month) }}{% endfor %}
    </select>
  </div>
</div>
{% endif %}
