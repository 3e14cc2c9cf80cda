{% set icon_paths = {
  "alert": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5v5.5M12 16.5v.01",
  "back": "M15 5l-7 7 7 7",
  "check": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM8 12.5l3 3 5-6",
  "checklist": "M4 6l1.5 1.5L8 5M4 12l1.5 1.5L8 11M4 18l1.5 1.5L8 17M12 6h8M12 12h8M12 18h8",
  "download": "M12 4v11M7.5 10.5L12 15l4.5-4.5M4 15v5h16v-5",
  "info": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 11v5.5M12 7.5v.01",
  "language": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM3 12h18M12 3c-5 5-5 13 0 18M12 3c5 5 5 13 0 18",
  "lock": "M5 11h14v9H5zM8 11V8a4 4 0 0 1 8 0v3",
  "mail": "M3 5h18v14H3zM3 7l9 6 9-6",
  "person": "M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM4.5 20c1-6 14-6 15 0",
  "sign-out": "M10 4H5v16h5M10 12h10M16 8l4 4-4 4",
  "trash": "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13",
  "upload": "M12 15V4M7.5 8.5L12 4l4.5 4.5M4 15v5h16v-5",
} %}

{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[name] }}"/></svg>
{%- endmacro %}

{% macro csrf_field() -%}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{%- endmacro %}

{# Tells a password manager which address the password belongs to. #}
{% macro username_hint(email) -%}
<input type="email" value="{{ email }}" autocomplete="username" hidden>
{%- endmacro %}

{# kind is "success", "error" or "info". #}
{% macro notice(text, kind="info") %}
<div class="notice {{ kind }}" role="{{ 'alert' if kind == 'error' else 'status' }}">
  {{ icon({"success": "check", "error": "alert", "info": "info"}[kind]) }}
  <p>{{ text }}</p>
</div>
{% endmacro %}

{% macro field(name, label, autocomplete, type="text", value="", hint=none, error=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <div class="field-control">
    <input id="{{ name }}" name="{{ name }}" type="{{ type }}" value="{{ value }}" autocomplete="{{ autocomplete }}" required
      {%- if type != "text" %} autocapitalize="none" spellcheck="false"{% endif %}
      {%- if hint or error %} aria-describedby="{{ name }}-description"{% endif %}
      {%- if error %} aria-invalid="true" autofocus{% endif %}>
    {% if type == "password" %}
    <button class="link" type="button" hidden aria-controls="{{ name }}" data-password-toggle
      data-show-text="{{ t('common.show') }}" data-hide-text="{{ t('common.hide') }}">{{ t("common.show") }}</button>
    {% endif %}
  </div>
  {% if hint or error %}
  <p id="{{ name }}-description" class="{{ 'field-error' if error else 'caption' }}">{{ error or hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{# The server validates the fields, so that errors appear in the page's language. #}
{% macro form(submit_label, errors, button_class="primary") %}
<form class="stack" method="post" novalidate>
  {% if errors.get("form") %}{{ notice(errors.form, "error") }}{% endif %}
  {{ csrf_field() }}
  {{ caller() }}
  <button class="button {{ button_class }}">{{ submit_label }}</button>
</form>
{% endmacro %}
