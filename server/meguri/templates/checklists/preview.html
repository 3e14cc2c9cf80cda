{% extends "checklists/page.html" %}
{% import "macros.html" as ui with context %}
{% import "checklists/macros.html" as parts with context %}
{% set merge = preview.merge %}

{% macro group(name, rows, is_open) %}
{% if rows %}
<details class="card row-group"{{ " open" if is_open }}>
  <summary>
    <span>
      <strong>{{ t("checklists.group_" ~ name) }}</strong>
      <span class="caption">{{ t("checklists.group_" ~ name ~ "_caption") }}</span>
    </span>
    <span class="chip">{{ "{:,}".format(rows | length) }}</span>
    {{ ui.icon("back") }}
  </summary>
  <ul class="circle-list">{% for row in rows %}{{ caller(row) }}{% endfor %}</ul>
</details>
{% endif %}
{% endmacro %}

{% macro change_row(change) %}
{% set entry = change.entry %}
{% call parts.circle_row(entry.color_index, entry.circle_id, circles.get(entry.circle_id), change.circle_name) %}
{% if change.previous and change.previous.color_index != entry.color_index %}
<p class="caption">{{ t("checklists.color_change", previous=change.previous.color_index, index=entry.color_index) }}</p>
{% endif %}
{% if change.replaces_memo %}
{{ parts.memo(change.previous.memo, t("checklists.current_memo")) }}
{{ parts.memo(entry.memo, t("checklists.new_memo")) }}
{% else %}
{{ parts.memo(entry.memo) }}
{% endif %}
{% endcall %}
{% endmacro %}

{% block title %}{{ t("checklists.preview_title") }}{% endblock %}
{% block content %}
{% set has_changes = merge.added or merge.changed %}
{% set replacements = merge.changed | selectattr("replaces_memo") | list %}
{{ parts.page_heading(t("checklists.preview_title"), preview.filename ~ " · " ~ scope.edition.title) }}
{% if is_stale %}{{ ui.notice(t("checklists.preview_stale"), "error") }}{% endif %}
<section class="card surface stack">
  <dl class="totals">
    {% for name, count in [("added", merge.added | length), ("changed", merge.changed | length), ("unchanged", merge.unchanged_count)] %}
    <div><dt class="caption">{{ t("checklists.total_" ~ name) }}</dt><dd>{{ "{:,}".format(count) }}</dd></div>
    {% endfor %}
  </dl>
  <p class="caption">{{ t("checklists.preview_explanation") }}</p>
</section>
{% if preview.exceeds_entry_limit %}
{{ ui.notice(t("checklists.preview_too_many", limit=entry_limit), "error") }}
{% elif not has_changes %}
{{ ui.notice(t("checklists.preview_no_changes")) }}
{% endif %}

{% if replacements or preview.checklist_csv.notices %}
<section class="stack tight">
  <h2>{{ t("checklists.review_title") }}</h2>
  {% call(change) group("replaced_memo", replacements, replacements | length <= 10) %}{{ change_row(change) }}{% endcall %}
  {% for kind in ["unknown_circle", "long_memo", "duplicate", "memo_only", "high_color", "other_record"] %}
  {% set notices = preview.checklist_csv.notices | selectattr("kind", "eq", kind) | list %}
  {% call(notice) group(kind, notices, notices | length <= 10) %}
  {% call parts.circle_row(none, notice.circle_id, circles.get(notice.circle_id), notice.circle_name) %}
  <p class="caption">
    {{ t("checklists.line", line=notice.line_number) }}
    {% if notice.color_index and kind in ("high_color", "duplicate") %}· {{ t("checklists.color", index=notice.color_index) }}{% endif %}
  </p>
  {{ parts.memo(notice.dropped_text, t("checklists.dropped_text")) }}
  {% endcall %}
  {% endcall %}
  {% endfor %}
</section>
{% endif %}

{% if has_changes %}
<section class="stack tight">
  <h2>{{ t("checklists.changes_title") }}</h2>
  {% call(change) group("added", merge.added, merge.added | length <= 5) %}{{ change_row(change) }}{% endcall %}
  {% call(change) group("changed", merge.changed, false) %}{{ change_row(change) }}{% endcall %}
</section>
{% endif %}

<form class="confirmation-bar" method="post" action="{{ scope.url }}/confirm">
  {{ ui.csrf_field() }}
  <input type="hidden" name="version" value="{{ preview.version }}">
  <button class="button" formaction="{{ scope.url }}/cancel">{{ t("checklists.cancel") }}</button>
  {% if has_changes and not preview.exceeds_entry_limit %}
  <button class="button primary">{{ t("checklists.confirm") }}</button>
  {% endif %}
</form>
{% endblock %}
