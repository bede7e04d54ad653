<resources>
  <color name="page_background">#F5F5F7</color>
  <color name="accent">#17722F</color>
</resources>
