<resources>
  <color name="accent">#1E7A3C</color>
  <color name="background">#FFFFFF</color>
  <color name="bootsplash_background">#FDF7EA</color>
  <color name="launcher_background">#1E7A3C</color>
</resources>
