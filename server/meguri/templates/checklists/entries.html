{% extends "checklists/page.html" %}
{% import "macros.html" as ui with context %}
{% import "checklists/macros.html" as parts with context %}
{% block title %}{{ scope.edition.title }}{% endblock %}
{% block content %}
{{ parts.page_heading(scope.edition.title, t("checklists.circle_count", count=entry_count)) }}
{% if notice %}{{ ui.notice(t("checklists.notice_" ~ notice), "success" if notice == "merged" else "info") }}{% endif %}
{% if entries %}
<div class="actions">{{ parts.download_links(scope.edition) }}</div>
<ul class="card circle-list">
  {% for entry in entries %}
  {% call parts.circle_row(entry.color_index, entry.circle_id, circles.get(entry.circle_id)) %}{{ parts.memo(entry.memo) }}{% endcall %}
  {% endfor %}
</ul>
{% else %}
<section class="card stack">
  <p class="muted">{{ t("checklists.empty") }}</p>
  {% if scope.account.is_paid_member %}{{ parts.upload_form(scope.edition) }}{% endif %}
</section>
{% endif %}
{% if page_count > 1 %}
<nav class="pagination">
  {% if page_number > 1 %}<a class="link" rel="prev" href="?page_number={{ page_number - 1 }}">{{ t("checklists.previous") }}</a>{% endif %}
  <p class="caption">{{ t("checklists.page", number=page_number, total=page_count) }}</p>
  {% if page_number < page_count %}<a class="link" rel="next" href="?page_number={{ page_number + 1 }}">{{ t("checklists.next") }}</a>{% endif %}
</nav>
{% endif %}
{% endblock %}
