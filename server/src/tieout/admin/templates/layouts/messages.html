{# A page lists in field_error_codes the errors that it shows beside a field. #}
{% import "components.html" as ui with context %}
{% if error and error.code not in field_error_codes | default(()) %}
{% call ui.message('error') %}{{ error.message }}{% endcall %}
{% elif notice and not error %}
{% call ui.message('success') %}{{ notice }}{% endcall %}
{% endif %}
