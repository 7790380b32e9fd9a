<!-- The mark of assets/icon.svg, in the middle 72dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="162"
  android:viewportHeight="162">
  <group android:translateX="27" android:translateY="27">
    <path
      android:pathData="M69,29 H39.5 a12.5,12.5 0 0 0 0,25 H48 a12.5,12.5 0 0 1 0,25 H27"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="10" />
    <path
      android:pathData="M73,75.75 a6,6 0 0 0 12,0 a6,6 0 0 0 -12,0 Z"
      android:strokeColor="#FFFFFF"
      android:strokeWidth="4.5" />
  </group>
</vector>
