<resources>
  <string name="app_name" translatable="false">Meguri</string>
</resources>
