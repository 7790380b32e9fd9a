<resources>
  <string name="app_name">Surayomi</string>
</resources>
