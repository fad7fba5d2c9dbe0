<resources>
    <color name="brand">#E65C00</color>
    <color name="brand_fill">#C95000</color>
    <color name="page">#F8F9FA</color>
</resources>
