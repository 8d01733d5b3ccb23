{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="#icon-{{ name }}"></use></svg>
{%- endmacro %}

{# tone is success, info, warning or error. #}
{% macro message(tone) %}
<div class="message {{ tone }}" role="{{ 'alert' if tone == 'error' else 'status' }}">
  {{ icon(tone) }}
  <div>{{ caller() }}</div>
</div>
{% endmacro %}

{% macro empty_state(icon_name, title, text) %}
<section class="card empty-state">
  <span class="tile {{ icon_name if icon_name in ('success', 'error') }}">{{ icon(icon_name) }}</span>
  <h2>{{ title }}</h2>
  <p>{{ text }}</p>
  {% if caller is defined %}<div class="row">{{ caller() }}</div>{% endif %}
</section>
{% endmacro %}

{% macro initials(name) -%}
<span class="tile" aria-hidden="true">{{ name.split()[:2] | map('first') | join | upper }}</span>
{%- endmacro %}

{% macro timestamp(value) -%}
<time datetime="{{ value.isoformat() }}">{{ value.strftime('%d %b %Y, %H:%M %Z') }}</time>
{%- endmacro %}

{% macro back_link(href, label) %}
<a class="back-link" href="{{ href }}">{{ icon('back') }}{{ label }}</a>
{% endmacro %}

{% macro csrf_field() -%}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{%- endmacro %}

{# The field shows the page's error if that has one of error_codes. Other keywords become attributes. #}
{% macro text_field(name, label, value='', hint=none, error_codes=()) %}
{% set is_invalid = error and error.code in error_codes %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ value }}"{{ kwargs | xmlattr }}
    {%- if is_invalid %} aria-invalid="true" autofocus{% endif %}
    {%- if is_invalid or hint %} aria-describedby="{{ name }}-help"{% endif %}>
  {% if is_invalid %}
  <p class="field-error" id="{{ name }}-help" role="alert">{{ error.message }}</p>
  {% elif hint %}
  <p class="secondary" id="{{ name }}-help">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro choice(type, name, value, is_checked, label, description) %}
<label class="choice">
  <input type="{{ type }}" name="{{ name }}" value="{{ value }}"{{ ' checked' if is_checked }}>
  <span>{{ label }} <span class="secondary">{{ description }}</span></span>
</label>
{% endmacro %}

{% macro option(value, label, selected_value) -%}
<option value="{{ value }}"{{ ' selected' if value == selected_value }}>{{ label }}</option>
{%- endmacro %}

{% macro group_type_options(selected_type) %}
{% for category, group_types in types_by_category.items() %}
<optgroup label="{{ labels.CATEGORY_LABELS[category] }}">
  {% for group_type in group_types %}{{ option(group_type, labels.GROUP_TYPE_LABELS[group_type], selected_type) }}{% endfor %}
</optgroup>
{% endfor %}
{% endmacro %}

{% macro search_form(label, value) %}
<form class="search" role="search">
  <input type="search" name="search" value="{{ value }}" placeholder="{{ label }}" aria-label="{{ label }}">
  <button class="button" aria-label="Search">{{ icon('search') }}</button>
</form>
{% endmacro %}

{% macro balance_changes_table(changes, currency) %}
<div class="table-scroll">
  <table>
    <thead>
      <tr><th>GL group</th><th>Period</th><th class="number">Now</th><th class="number">After</th></tr>
    </thead>
    <tbody>
      {% for change in changes %}
      <tr>
        <td>{{ change.gl_group_name }} {% if change.is_reopening %}<span class="chip warning">Reopens</span>{% endif %}</td>
        <td data-label="Period">{{ change.month | month }}</td>
        <td data-label="Now" class="number">{{ change.previous_balance | money(currency) }}</td>
        <td data-label="After" class="number"><strong>{{ change.new_balance | money(currency) }}</strong></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endmacro %}
