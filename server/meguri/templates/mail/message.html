{# Mail clients drop linked stylesheets, and some drop <style>, so the light theme is inline. #}
{% set display_font = "'Roboto Condensed', 'Arial Narrow', 'Hiragino Sans', sans-serif" %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ t("mail." ~ kind ~ "_subject") }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      body, .page { background: #1D1C18 !important; color: #F4F1E8 !important; }
      .card { background: #121210 !important; border-color: #35332C !important; }
      .button { background: #74D38E !important; color: #08240F !important; }
      .muted { color: #ABA698 !important; }
      .accent { color: #74D38E !important; }
    }
  </style>
</head>
<body style="margin: 0; background: #FDF7EA;">
  <div class="page" style="padding: 24px 16px; background: #FDF7EA; color: #1C1B18; font: 15px/1.5 system-ui, 'Hiragino Sans', sans-serif; word-break: auto-phrase;">
    <div style="max-width: 480px; margin: 0 auto;">
      <p class="accent" style="margin: 0 0 16px; color: #1E7A3C; font: 700 22px {{ display_font }};">Meguri</p>
      <div class="card" style="padding: 24px; border: 1px solid #E6E1D4; border-radius: 16px; background: #FFFFFF;">
        <h1 style="margin: 0 0 12px; font: 700 24px/1.3 {{ display_font }};">{{ t("mail." ~ kind ~ "_subject") }}</h1>
        <p style="margin: 0 0 24px;">{{ t("mail." ~ kind ~ "_body") }}</p>
        <a class="button" href="{{ link }}" style="display: block; padding: 14px 16px; border-radius: 12px; background: #1E7A3C; color: #FFFFFF; font-size: 17px; font-weight: 700; text-align: center; text-decoration: none;">{{ t("mail." ~ kind ~ "_action") }}</a>
        <p class="muted" style="margin: 24px 0 8px; color: #68645B; font-size: 13px;">{{ t("mail." ~ kind ~ "_note") }} {{ t("mail.copy_link") }}</p>
        <a class="accent" href="{{ link }}" style="color: #1E7A3C; font-size: 13px; word-break: break-all;">{{ link }}</a>
      </div>
      <p class="muted" style="margin: 16px 0 0; color: #68645B; font-size: 13px;">{{ t("mail.unrequested") }}</p>
    </div>
  </div>
</body>
</html>
