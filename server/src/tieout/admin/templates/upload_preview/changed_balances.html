{% import "components.html" as ui with context %}
{% set reopening_changes = preview.changed_balances | selectattr('is_reopening') | list %}
{% set other_changes = preview.changed_balances | rejectattr('is_reopening') | list %}
{% set max_other_count = 200 %}
<section class="card flush">
  <header>
    <h2>{{ preview.changed_balances | length | counted('changed balance') }}</h2>
    <p class="secondary">
      These periods were imported before.
      {% if reopening_changes %}Work marked “Reopens” returns to In progress. Its earlier sign-off stays in the history.{% endif %}
    </p>
  </header>
  {{ ui.balance_changes_table(reopening_changes + other_changes[:max_other_count], company.currency) }}
  {% if other_changes | length > max_other_count %}
  <footer class="secondary">And {{ other_changes | length - max_other_count }} more, none of them signed off.</footer>
  {% endif %}
</section>
