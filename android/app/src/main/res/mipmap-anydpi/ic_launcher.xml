<!-- The icon of Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/brand"
        android:pathData="M12,2h24a10,10 0 0 1 10,10v24a10,10 0 0 1 -10,10h-24a10,10 0 0 1 -10,-10v-24a10,10 0 0 1 10,-10z" />
    <group
        android:scaleX="1.2"
        android:scaleY="1.2"
        android:translateX="9.6"
        android:translateY="9.6">
        <path
            android:pathData="@string/logo_path"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2" />
    </group>
</vector>
