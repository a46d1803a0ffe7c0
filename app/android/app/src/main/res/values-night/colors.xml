<resources>
    <color name="accent">#38B2AC</color>
</resources>
