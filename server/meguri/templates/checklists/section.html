{% import "macros.html" as ui with context %}
{% import "checklists/macros.html" as parts with context %}
{% if checklists or account.is_paid_member %}
<section class="stack">
  <header>
    <h2>{{ t("checklists.section_title") }}</h2>
    <p class="caption">{{ t("checklists.section_paid" if account.is_paid_member else "checklists.section_unpaid") }}</p>
  </header>
  {% for summary in checklists %}
  {% set edition = summary.edition %}
  <section class="card stack" aria-labelledby="title-{{ edition.id }}">
    <div class="row">
      <span class="tile">{{ ui.icon("checklist") }}</span>
      <div class="grow">
        <h3 id="title-{{ edition.id }}" class="edition-title">{{ edition.title }}</h3>
        <p class="caption">{{ t("checklists.date_range" if edition.dates | length > 1 else "checklists.date", first=edition.dates[0], last=edition.dates[-1]) }}</p>
      </div>
    </div>
    {% if summary.entry_count %}
    <div>
      <div class="row">
        <p class="grow entry-count">{{ t("checklists.circle_count", count=summary.entry_count) }}</p>
        <a class="link" href="/account/checklists/{{ edition.id }}">{{ t("checklists.view") }}</a>
      </div>
      <ul class="color-counts">
        {% for color_index, count in summary.counts_by_color.items() %}
        <li>{{ parts.color_badge(color_index) }}{{ "{:,}".format(count) }}</li>
        {% endfor %}
      </ul>
    </div>
    <div class="actions">{{ parts.download_links(edition) }}</div>
    {% else %}
    <p class="muted">{{ t("checklists.empty") }}</p>
    {% endif %}
    {% if account.is_paid_member %}
    <hr>
    {{ parts.upload_form(edition) }}
    {% endif %}
  </section>
  {% else %}
  {{ ui.notice(t("checklists.no_editions")) }}
  {% endfor %}
</section>
{% endif %}
