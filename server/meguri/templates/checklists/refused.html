{% extends "checklists/page.html" %}
{% import "macros.html" as ui with context %}
{% import "checklists/macros.html" as parts with context %}
{% block title %}{{ t("checklists.refused_title") }}{% endblock %}
{% block content %}
{{ parts.page_heading(t("checklists.refused_title"), t("checklists.refused_caption", edition=scope.edition.title)) }}
{{ ui.notice(message, "error") }}
<section class="card">{{ parts.upload_form(scope.edition) }}</section>
{% endblock %}
