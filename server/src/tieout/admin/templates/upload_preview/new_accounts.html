{% import "components.html" as ui with context %}
<section class="card flush">
  <header>
    <h2>{{ preview.new_accounts | length | counted('new account') }}</h2>
    <p class="secondary">The type sets a balance’s sign and feeds ratios and tax answers. Importing confirms the types shown.</p>
  </header>
  <div class="table-scroll">
    <table>
      <thead><tr><th>GL group</th><th>Type</th></tr></thead>
      <tbody>
        {% for is_confident in [false, true] %}
        {% for accounts in account_groups %}
        {% set account = accounts[0] %}
        {% set is_own_group = account.name == account.gl_group_name %}
        {% if account.is_confident == is_confident %}
        <tr>
          <td>
            {{ account.gl_group_name }}
            {% if is_own_group %}<span class="secondary">{{ account.code }}</span>{% endif %}
            {% if not is_confident %}<span class="chip warning">{{ 'Check this guess' if account.type else 'Needs a type' }}</span>{% endif %}
            {% if not is_own_group %}
            <p class="secondary">{{ accounts[:3] | join(', ', 'name') }}{% if accounts[3:] %} and {{ accounts[3:] | length }} more{% endif %}</p>
            {% endif %}
          </td>
          <td>
            {% if is_confident and not is_own_group and account.gl_group_name in existing_group_names %}
            {{ labels.GROUP_TYPE_LABELS[account.type] }} <span class="secondary">Existing group</span>
            {% else %}
            <select name="type_{{ loop.index0 }}" aria-label="Type of {{ account.gl_group_name }}"{{ ' required' if not preview.vanished_accounts }}>
              {% if not account.type %}<option value="">Choose a type</option>{% endif %}
              {{ ui.group_type_options(account.type) }}
            </select>
            {% endif %}
          </td>
        </tr>
        {% endif %}
        {% endfor %}
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
