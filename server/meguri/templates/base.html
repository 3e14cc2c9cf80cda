{% import "macros.html" as ui with context %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#FDF7EA" media="(prefers-color-scheme: light)">
  <meta name="theme-color" content="#1D1C18" media="(prefers-color-scheme: dark)">
  <title>{% block title %}{% endblock %} · Meguri</title>
  <link rel="icon" href="/static/icon.svg">
  <link rel="stylesheet" href="/static/site.css">
  <script src="/static/site.js" type="module"></script>
  {% block head %}{% endblock %}
</head>
<body class="{% block body_class %}{% endblock %}">
  <header class="site-header">
    <div>
      <span class="wordmark"><img src="/static/icon.svg" alt="" width="28" height="28">Meguri</span>
      {% if language_switch_url %}
      <a class="link" href="{{ language_switch_url }}" lang="{{ 'ja' if language == 'en' else 'en' }}">
        {{ ui.icon("language") }}{{ t("common.other_language") }}
      </a>
      {% endif %}
    </div>
  </header>
  {% block illustration %}{% endblock %}
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer class="site-footer caption">{{ t("common.disclaimer") }}</footer>
</body>
</html>
