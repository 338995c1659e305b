<resources>
  <string name="app_name">Tallybay</string>
</resources>
