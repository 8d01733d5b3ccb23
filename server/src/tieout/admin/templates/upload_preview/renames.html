<section class="card flush">
  <header>
    <h2>Accounts missing from this file</h2>
    <p class="secondary">If one was renamed, choose its new name, so that its monthly activity stays right.</p>
  </header>
  <div class="table-scroll">
    <table>
      <thead><tr><th>Account</th><th class="number">Last balance</th><th>Now called</th></tr></thead>
      <tbody>
        {% for account in preview.vanished_accounts %}
        <tr>
          <td>{{ account.code }} {{ account.name }}<p class="secondary">Missing from {{ account.month | month }}</p></td>
          <td data-label="Last balance" class="number">{{ account.previous_balance | money(company.currency) }}</td>
          <td>
            <select name="rename_{{ loop.index0 }}" aria-label="New name of {{ account.name }}">
              <option value="">Not renamed</option>
              {% for new_account in preview.new_accounts %}
              <option value="{{ new_account.key }}">{{ new_account.code }} {{ new_account.name }}</option>
              {% endfor %}
            </select>
          </td>
        </tr>
        {% endfor %}
        {% for former_key, new_key in options.renames.items() %}
        <tr>
          <td colspan="2">“{{ former_key }}” continues as “{{ new_key }}” <span class="chip success">Renamed</span></td>
          <td><label class="checkbox"><input type="checkbox" name="undo_rename_{{ loop.index0 }}">Undo</label></td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
