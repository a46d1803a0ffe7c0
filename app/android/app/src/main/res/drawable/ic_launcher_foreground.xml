<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="184" android:viewportHeight="184">
    <path android:pathData="M0,0h184v184h-184z" android:fillColor="#00000000" />
    <group android:translateX="92" android:translateY="92">
        <path android:pathData="M-38,19L-19,-5L0,11L19,-21L38,-10" android:strokeColor="#38B2AC"
            android:strokeWidth="6" android:strokeLineJoin="round" />
        <path android:pathData="M-45,19a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM-26,-5a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM-7,11a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM12,-21a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM31,-10a7,7 0 1 0 14,0a7,7 0 1 0 -14,0z" android:fillColor="#38B2AC" />
    </group>
</vector>
