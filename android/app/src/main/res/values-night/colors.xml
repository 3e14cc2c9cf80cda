<resources>
  <color name="accent">#74D38E</color>
  <color name="background">#121210</color>
  <color name="bootsplash_background">#121210</color>
</resources>
