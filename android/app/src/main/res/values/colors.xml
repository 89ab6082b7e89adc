<resources>
  <color name="page">#1A1A1A</color>
  <color name="accent">#B37BCB</color>
</resources>
