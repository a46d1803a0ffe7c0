<resources>
    <color name="page">#171923</color>
    <color name="accent">#2C7A7B</color>
</resources>
