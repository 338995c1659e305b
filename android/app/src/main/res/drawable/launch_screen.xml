<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/navy"/>
  <item android:drawable="@drawable/logo" android:gravity="center" android:width="176dp" android:height="176dp"/>
</layer-list>
