{% import "components.html" as ui with context %}
<section class="card flush">
  <header class="stack compact">
    <div>
      <h2>How the file was read</h2>
      <p class="secondary">After a correction here, you see a new preview before anything is imported.</p>
    </div>
    {% if upload.kind == 'balances' or preview.sheet_names | length > 1 %}
    <div class="columns fixed">
      {% if upload.kind == 'balances' %}
      {{ ui.text_field('period', 'Period', shown_period.strftime('%Y-%m') if shown_period else '', hint='Choose a month to import only that one.' if preview.months | length > 1 else 'The month that these balances close.', type='month', placeholder='YYYY-MM') }}
      {% endif %}
      {% if preview.sheet_names | length > 1 %}
      <div class="field">
        <label for="sheet">Sheet</label>
        <select id="sheet" name="sheet">
          {% for name in preview.sheet_names %}{{ ui.option(name, name, preview.sheet) }}{% endfor %}
        </select>
      </div>
      {% endif %}
    </div>
    {% endif %}
  </header>
  {% if preview.columns %}
  <div class="table-scroll">
    <table>
      <thead><tr><th>Column</th><th>First values</th><th>Read as</th></tr></thead>
      <tbody>
        {% for column in preview.columns %}
        <tr>
          <td><span class="chip neutral">{{ column.letter }}</span> {{ column.header or 'No heading' }}</td>
          <td class="secondary">{{ column.sample_values | join(' · ') }}</td>
          <td>
            <select name="column_{{ column.index }}" aria-label="Column {{ column.letter }} is read as">
              {% for role, label in role_labels.items() %}{{ ui.option(role, label, column.role) }}{% endfor %}
            </select>
          </td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% endif %}
</section>
