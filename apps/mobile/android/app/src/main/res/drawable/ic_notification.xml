<!-- The logo as the status bar takes it: a white shape on nothing. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="84"
  android:viewportHeight="84">
  <group android:translateX="-12" android:translateY="-12">
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M54,16 a30,30 0,0 0,-30 30 c0,19 21,38 27.4,44 a3.8,3.8 0,0 0,5.2 0 C63,84 84,65 84,46 a30,30 0,0 0,-30 -30 Z M38.5,47.5 L43.5,42.5 L50.9,49.9 L66.4,32.7 L71.6,37.3 L51.1,60.1 Z" />
  </group>
</vector>
