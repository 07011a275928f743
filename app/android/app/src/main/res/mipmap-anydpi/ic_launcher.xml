<!-- Written by icons/draw.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-18" android:translateY="-18">
        <path android:fillColor="#4F46E5" android:fillType="evenOdd" android:pathData="M34 18h40a16 16 0 0 1 16 16v40a16 16 0 0 1 -16 16h-40a16 16 0 0 1 -16 -16v-40a16 16 0 0 1 16 -16z" />
        <path android:fillColor="#C7D2FE" android:fillType="evenOdd" android:pathData="M40 33v44a6 6 0 0 1 -6 -6v-32a6 6 0 0 1 6 -6z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M42 33h20.5a9 9 0 0 0 11.5 11.5v26.5a6 6 0 0 1 -6 6h-26zM49 48h18a1.8 1.8 0 0 1 0 3.6h-18a1.8 1.8 0 0 1 0 -3.6zM49 56h18a1.8 1.8 0 0 1 0 3.6h-18a1.8 1.8 0 0 1 0 -3.6zM49 64h10a1.8 1.8 0 0 1 0 3.6h-10a1.8 1.8 0 0 1 0 -3.6z" />
        <path android:fillColor="#FBBF24" android:fillType="evenOdd" android:pathData="M64.5 36a6.5 6.5 0 0 1 13 0a6.5 6.5 0 0 1 -13 0z" />
    </group>
</vector>
