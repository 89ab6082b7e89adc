<resources>
  <string name="app_name" translatable="false">Wine Beer Guide</string>
</resources>
