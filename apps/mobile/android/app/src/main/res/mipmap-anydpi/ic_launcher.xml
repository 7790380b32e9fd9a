<!-- assets/icon.svg, for Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="@color/brand"
    android:pathData="M24,0 H84 a24,24 0 0 1 24,24 V84 a24,24 0 0 1 -24,24 H24 a24,24 0 0 1 -24,-24 V24 a24,24 0 0 1 24,-24 Z" />
  <path
    android:pathData="M69,29 H39.5 a12.5,12.5 0 0 0 0,25 H48 a12.5,12.5 0 0 1 0,25 H27"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="10" />
  <path
    android:pathData="M73,75.75 a6,6 0 0 0 12,0 a6,6 0 0 0 -12,0 Z"
    android:strokeColor="#FFFFFF"
    android:strokeWidth="4.5" />
</vector>
