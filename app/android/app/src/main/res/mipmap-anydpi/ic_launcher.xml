<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="128" android:viewportHeight="128">
    <path android:pathData="M0,0h128v128h-128z" android:fillColor="#171923" />
    <group android:translateX="64" android:translateY="64">
        <path android:pathData="M-38,19L-19,-5L0,11L19,-21L38,-10" android:strokeColor="#38B2AC"
            android:strokeWidth="6" android:strokeLineJoin="round" />
        <path android:pathData="M-45,19a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM-26,-5a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM-7,11a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM12,-21a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM31,-10a7,7 0 1 0 14,0a7,7 0 1 0 -14,0z" android:fillColor="#38B2AC" />
    </group>
</vector>
