{% import "macros.html" as ui with context %}

{% macro color_badge(color_index) -%}
<span class="color-badge color-{{ color_index }}" role="img" aria-label="{{ t('checklists.color', index=color_index) }}">{{ color_index }}</span>
{%- endmacro %}

{% macro page_heading(title, caption) %}
<header>
  <a class="link back-link" href="/account">{{ ui.icon("back") }}{{ t("accounts.account") }}</a>
  <h1>{{ title }}</h1>
  <p class="muted">{{ caption }}</p>
</header>
{% endmacro %}

{% macro upload_form(edition) %}
<form class="upload-form" method="post" action="/account/checklists/{{ edition.id }}/upload" enctype="multipart/form-data">
  {{ ui.csrf_field() }}
  <div class="field">
    <label for="file-{{ edition.id }}">{{ t("checklists.file_label") }}</label>
    <input id="file-{{ edition.id }}" name="file" type="file" accept=".csv,.tsv,.txt,text/csv,text/plain" required>
  </div>
  <button class="button accent">{{ ui.icon("upload") }}{{ t("checklists.upload") }}</button>
</form>
{% endmacro %}

{% macro download_links(edition) %}
<a class="button download-link" href="/account/checklists/{{ edition.id }}/download">{{ ui.icon("download") }}{{ t("checklists.download") }}</a>
<a class="button download-link" href="/account/checklists/{{ edition.id }}/download?excel=true">{{ ui.icon("download") }}{{ t("checklists.download_for_excel") }}</a>
{% endmacro %}

{# `located` is none if the catalog data lacks the circle. `name` then stands in for its name. #}
{% macro circle_row(color_index, circle_id, located, name="") %}
<li class="circle-row">
  {% if color_index %}{{ color_badge(color_index) }}{% endif %}
  <div>
    {% if located %}
    {% set circle = located.circle %}
    {% set district_keys = {"東": "east", "西": "west", "南": "south", "北": "north"} %}
    {% set district = t("checklists." ~ district_keys[located.district]) if located.district in district_keys else located.district %}
    <p>
      <span class="space-code">{{ t("checklists.space_code", district=district, block=located.block_code, space=circle.space_no, side=circle.side) }}</span>
      <span class="caption">{{ t("checklists.day", day=circle.day) }}</span>
    </p>
    <p class="circle-name" lang="ja">{{ circle.name }}</p>
    {% elif name or circle_id %}
    <p class="circle-name">{{ name or t("checklists.circle_id", id=circle_id) }}</p>
    {% if circle_id and scope.account.is_paid_member %}<p class="caption">{{ t("checklists.not_in_catalog") }}</p>{% endif %}
    {% endif %}
    {{ caller() }}
  </div>
</li>
{% endmacro %}

{% macro memo(text, label=none) %}
{% if text %}
<p class="memo">{% if label %}<span class="memo-label">{{ label }}</span>{% endif %}{{ text }}</p>
{% endif %}
{% endmacro %}
