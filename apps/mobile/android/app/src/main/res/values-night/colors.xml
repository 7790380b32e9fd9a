<resources>
  <color name="accent">#3FB077</color>
  <color name="page">#161719</color>
</resources>
