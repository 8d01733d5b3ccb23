<!-- The splash screen shows the central 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2.5"
        android:scaleY="2.5"
        android:translateX="114"
        android:translateY="114">
        <path
            android:pathData="@string/logo_path"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2" />
    </group>
</vector>
