{% import "components.html" as ui with context %}
{% for confirmation, problems in (preview.problems + preview.confirmed_problems) | selectattr('confirmation') | groupby('confirmation') %}
{% call ui.message('warning') %}
{% for problem in problems %}<p>{{ problem.message }}</p>{% endfor %}
<label class="checkbox">
  {# After a refused import the problem may be a different one, so it has to be confirmed again. #}
  <input type="checkbox" name="confirmations" value="{{ confirmation }}"{{ ' checked' if confirmation in options.confirmations and not upload.error_message }}
    {{- ' required' if confirmation != 'confirm_vanished' }}>
  {{ confirmation_labels[confirmation] }}
</label>
{% endcall %}
{% endfor %}
