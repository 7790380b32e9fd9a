<resources>
  <color name="brand">#167C4D</color>
  <color name="accent">#167C4D</color>
  <color name="page">#FFFFFF</color>
</resources>
