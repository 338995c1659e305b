<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="44"
  android:viewportHeight="44">
  <group android:translateX="10" android:translateY="10">
    <path android:fillColor="#FFFFFF" android:pathData="M5,5h2v14h-2zM9,5h2v14h-2zM13,5h2v14h-2zM17,5h2v14h-2z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M2,14L21.4,8.08L22,10L2.6,15.92z"/>
  </group>
</vector>
