<resources>
  <string name="app_name">Cuelight</string>
</resources>
